cmake_minimum_required(VERSION 3.22)
project(CycloraEngine LANGUAGES C CXX)

find_package(Threads REQUIRED)
find_package(OpenCV 4.6 REQUIRED COMPONENTS core imgproc calib3d)
find_package(Ceres 2.1 REQUIRED)
find_package(JPEG REQUIRED)
find_package(PNG REQUIRED)
find_package(TIFF REQUIRED)
find_package(ZLIB REQUIRED)
find_package(hwy REQUIRED)
find_package(nlohmann_json 3.11 REQUIRED)
find_package(pugixml REQUIRED)
find_package(PkgConfig REQUIRED)
pkg_check_modules(LibRaw REQUIRED IMPORTED_TARGET libraw_r)
pkg_check_modules(LittleCms REQUIRED IMPORTED_TARGET lcms2)

file(GLOB_RECURSE ENGINE_SOURCES CONFIGURE_DEPENDS
  analysis/*.cpp api/*.cpp compositing/*.cpp core/*.cpp io/*.cpp registration/*.cpp)

add_library(cyclora_engine STATIC ${ENGINE_SOURCES})
set_target_properties(cyclora_engine PROPERTIES POSITION_INDEPENDENT_CODE ON)
target_compile_features(cyclora_engine PUBLIC cxx_std_20)
# OpenCV 4.6's headers mix enumeration types in a way that C++20 deprecates.
target_compile_options(cyclora_engine PUBLIC -Wall -Wextra -Wno-missing-field-initializers
  -Wno-deprecated-enum-enum-conversion -fno-math-errno -fno-trapping-math)
target_include_directories(cyclora_engine PUBLIC ${CMAKE_CURRENT_SOURCE_DIR})
target_link_libraries(cyclora_engine
  PUBLIC opencv_core opencv_imgproc nlohmann_json::nlohmann_json Threads::Threads
  PRIVATE opencv_calib3d Ceres::ceres JPEG::JPEG PNG::PNG TIFF::TIFF ZLIB::ZLIB
          hwy::hwy pugixml::pugixml PkgConfig::LibRaw PkgConfig::LittleCms)

# With CMAKE_UNITY_BUILD, each top-level directory is one translation unit. A Highway kernel includes
# itself once per instruction set, so it stays apart.
set_target_properties(cyclora_engine PROPERTIES UNITY_BUILD_MODE GROUP)
foreach(SOURCE ${ENGINE_SOURCES})
  file(RELATIVE_PATH RELATIVE_SOURCE ${CMAKE_CURRENT_SOURCE_DIR} ${SOURCE})
  string(REGEX MATCH "^[^/]+" AREA ${RELATIVE_SOURCE})
  set_source_files_properties(${SOURCE} PROPERTIES UNITY_GROUP ${AREA})
endforeach()
set_source_files_properties(compositing/pixels/bicubic.cpp PROPERTIES SKIP_UNITY_BUILD_INCLUSION ON)

option(CYCLORA_FUZZ "Add the libFuzzer targets; needs Clang" OFF)
if(CYCLORA_FUZZ)
  add_subdirectory(tests/fuzz ${CMAKE_BINARY_DIR}/fuzz)
endif()
